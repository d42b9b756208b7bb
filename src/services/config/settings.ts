import { z } from 'zod/v3';

const LABEL = '[a-z\\d](?:[a-z\\d-]*[a-z\\d])?';
const HOST = `${LABEL}(?:\\.${LABEL})+`;

/** Nothing that could add a recipient or a header to a `mailto:` link gets through. */
const address = z
  .string()
  .max(254, 'must be at most 254 characters')
  .regex(
    new RegExp(`^[\\w+-]+(?:\\.[\\w+-]+)*@${HOST}$`, 'i'),
    'must be one plain address, such as help@your-domain.org'
  );

const link = z
  .string()
  .max(2000, 'must be at most 2000 characters')
  .regex(new RegExp(`^https://${HOST}(?::\\d+)?(?:[/?#]\\S*)?$`, 'i'), 'must be an https:// link');

const productIds = z
  .string()
  .max(2000, 'must be at most 2000 characters')
  .regex(/^\w[\w.]*(?:\s*,\s*\w[\w.]*)*$/, 'must be product ids with commas between them')
  .transform((list) => [...new Set(list.split(',').map((id) => id.trim()))]);

/** A setting that is missing or blank takes its placeholder. */
export function setting<Schema extends z.ZodTypeAny>(schema: Schema, placeholder: string) {
  return z
    .string()
    .optional()
    .transform((value) => value?.trim() || placeholder)
    .pipe(schema);
}

export const appSettingsSchema = z.object({
  EXPO_PUBLIC_FEEDBACK_ADDRESS: setting(address, 'feedback@example.com'),
  EXPO_PUBLIC_TERMS_URL: setting(link, 'https://example.com/terms'),
  EXPO_PUBLIC_PRIVACY_URL: setting(link, 'https://example.com/privacy'),
  EXPO_PUBLIC_PRODUCT_IDS: setting(productIds, 'com.example.mathstutor.pro.monthly'),
});

/** Throws one error that names every invalid setting. */
export function readSettings<Schema extends z.ZodTypeAny>(
  schema: Schema,
  environment: Record<string, string | undefined>
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${path[0]} ${message}.`).join('\n')
  );
}
