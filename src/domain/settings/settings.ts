import { z } from 'zod/v3';

import { MASS_UNITS } from '../units/units';

export const THEME_COLORS = ['teal', 'blue', 'violet', 'rose', 'orange', 'slate'] as const;
export type ThemeColor = (typeof THEME_COLORS)[number];

const APPEARANCES = ['auto', 'light', 'dark'] as const;

/** One account's settings on this phone. A missing or unknown value takes its default. */
export const settingsSchema = z.object({
  themeColour: z.enum(THEME_COLORS).catch('teal'),
  appearance: z.enum(APPEARANCES).catch('auto'),
  massUnit: z.enum(MASS_UNITS).catch('kg'),
  selectedMemberId: z.string().nullable().catch(null),
  /** "Recognise us automatically". */
  recognizesMembers: z.boolean().catch(false),
  lockEnabled: z.boolean().catch(false),
  healthStoreOn: z.boolean().catch(false),
  fitnessOn: z.boolean().catch(false),
  /** The one member whose readings go to the health store and the fitness platform. */
  exportMemberId: z.string().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Returns the selected member, or the first one if the selection is unset or was deleted. */
export function findSelectedMember<Item extends { id: string }>(
  members: Item[],
  selectedMemberId: string | null,
): Item | undefined {
  return members.find(({ id }) => id === selectedMemberId) ?? members[0];
}
