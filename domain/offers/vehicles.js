import * as z from 'zod';
import { createTextSchema, idSchema } from '../schemas.js';

export const MAX_VEHICLES_PER_USER = 10;

const vehicleTextSchema = createTextSchema({ minLength: 1, maxLength: 30 });

function normalizePlate(text) {
  return text.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase() || null;
}

/** Ignores case, spaces and hyphens. Blank text means no plate. */
const plateSchema = z
  .string()
  .transform(normalizePlate)
  .refine(
    (plate) => plate === null || /^[\p{L}\p{N}]{3}$/u.test(plate),
    'must be exactly 3 letters or digits',
  );

export const vehicleFormSchema = z.object({
  make: vehicleTextSchema,
  model: vehicleTextSchema,
  colour: vehicleTextSchema,
  plateLast3: plateSchema.nullish(),
});

export const createVehicleSchema = vehicleFormSchema.extend({
  isDefault: z.boolean().optional().describe('True moves the default here; false has no effect'),
});

export const updateVehicleSchema = createVehicleSchema.partial();

export const vehicleDescriptionSchema = z.object({
  make: z.string(),
  model: z.string(),
  colour: z.string(),
  plateLast3: z.string().nullish(),
});

export const vehicleSchema = vehicleDescriptionSchema.extend({
  id: idSchema,
  userId: idSchema,
  isDefault: z.boolean(),
});

/** The fields that another driver needs in order to recognise `vehicle`. */
export function copyVehicleDescription({ make, model, colour, plateLast3 }) {
  return { make, model, colour, plateLast3 };
}

/** For example "Blue Toyota Corolla". */
export function formatVehicleName({ make, model, colour }) {
  return `${colour.charAt(0).toUpperCase()}${colour.slice(1)} ${make} ${model}`;
}
