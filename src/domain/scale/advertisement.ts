const ETEKCITY_COMPANY_ID = 0x06d0;
const MODEL_CODE_OFFSET = 9;
/** Code 12 is the variant for Japan. Other Etekcity models advertise the same name. */
const ESF_551_MODEL_CODES = [1, 2, 12];

/** `manufacturerData` starts with the company identifier. */
export function isSupportedScale(manufacturerData: Uint8Array): boolean {
  if (manufacturerData.length < MODEL_CODE_OFFSET + 2) return false;
  const view = new DataView(manufacturerData.buffer, manufacturerData.byteOffset);
  const companyId = view.getUint16(0, true);
  // The model code is the only big-endian field of the protocol.
  const modelCode = view.getUint16(MODEL_CODE_OFFSET, false);
  return companyId === ETEKCITY_COMPANY_ID && ESF_551_MODEL_CODES.includes(modelCode);
}
