import type { FakeFitnessAuthorization } from '@dev/fakes/FakeFitnessAuthorization';
import { createExportHousehold, type ExportHousehold } from '@testing/exportHousehold';
import { createSignedInPhone } from '@testing/signedInPhone';

interface FitnessPhone extends ExportHousehold {
  googleUser: FakeFitnessAuthorization;
  /** Resolves to the grams or the percentage of each point that Google Health holds. */
  listPointValues(): Promise<(number | undefined)[]>;
}

export async function createUnlinkedPhone(): Promise<FitnessPhone> {
  const context = await createSignedInPhone();
  const googleUser = context.fitnessAuthorization;
  return {
    ...(await createExportHousehold(context)),
    googleUser,
    async listPointValues() {
      const { points } = await googleUser.getUserState();
      return points.map(({ weight, bodyFat }) => weight?.weightGrams ?? bodyFat?.percentage);
    },
  };
}

/** Returns a phone that sends Sam's readings to Google Health. */
export async function createLinkedPhone(): Promise<FitnessPhone> {
  const phone = await createUnlinkedPhone();
  await phone.service.switchOn('fitness', phone.sam.id);
  await phone.service.sendPendingJobs();
  return phone;
}
