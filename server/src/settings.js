import { fileURLToPath } from 'node:url';
import * as z from 'zod';

const address = (what) => z.url({ protocol: /^https?$/, error: `must be ${what}` });

const environment = z.object({
  DATABASE_URL: z.string("must be PostgreSQL's address, such as postgres://pakka@localhost/pakka"),
  SECRET: z.string('must be set to 32 random characters or more').min(32),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(4000),
  MEDIA_DIR: z.string('must name the folder that holds photos'),
  SMS_URL: address("the SMS gateway's address"),
  SMS_TOKEN: z.string().optional(),
  PUSH_URL: address("the push gateway's address"),
  PUSH_TOKEN: z.string().optional(),
  AI_URL: address('a chat-completions address').optional(),
  AI_TOKEN: z.string().optional(),
  AI_MODEL: z.string().optional(),
});

/** The production settings from environment variables. Throws one sentence if any is wrong. */
export const readSettings = (variables) => {
  const { data: env, error } = environment.safeParse(variables);
  if (error) throw new Error(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  return {
    databaseUrl: env.DATABASE_URL,
    secret: env.SECRET,
    host: env.HOST,
    port: env.PORT,
    mediaDir: env.MEDIA_DIR,
    webDir: fileURLToPath(new URL('../../web/dist', import.meta.url)),
    sms: { url: env.SMS_URL, token: env.SMS_TOKEN },
    push: { url: env.PUSH_URL, token: env.PUSH_TOKEN },
    ai: env.AI_URL && { url: env.AI_URL, token: env.AI_TOKEN, model: env.AI_MODEL },
    aiTimeoutMs: 25_000,
  };
};
