import * as z from 'zod';

export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;

const emailSchema = z.string().trim().toLowerCase().min(1, 'required').max(254);

export const newPasswordSchema = z.string().min(PASSWORD_LENGTH.min).max(PASSWORD_LENGTH.max);

export const registrationSchema = z.object({
  email: emailSchema
    .regex(z.regexes.unicodeEmail, 'invalid_email')
    .regex(/^[^\0]+\.[^\0]+$/, 'invalid_email'),
  password: newPasswordSchema,
});

// Looser than registration, so that any wrong pair is answered alike.
export const signInSchema = z.object({
  email: emailSchema.regex(/^[^\0]*$/, 'invalid_email'),
  password: z.string().min(1, 'required').max(PASSWORD_LENGTH.max),
});

export const refreshSchema = z.object({ refreshToken: z.string().max(500) });

export const tokensSchema = z.object({ token: z.string(), refreshToken: z.string(), userId: z.string() });

export type Credentials = z.infer<typeof signInSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
