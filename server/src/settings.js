import { fileURLToPath } from 'node:url';
import * as z from 'zod';

const address = (what) => z.url({ protocol: /^https?$/, error: `must be ${what}` });
const text = z.string().optional();

const WEAK = 'must be 32 or more random characters, such as `openssl rand -base64 32` prints';
const looksRandom = (secret) =>
  new Set(secret).size >= 10 && !/(.{8}).*\1|change.?me/i.test(secret);

const databaseAddress = z.url({
  protocol: /^postgres(ql)?$/,
  error: "must be PostgreSQL's address, such as postgres://pakka@localhost/pakka",
});

const PROXIES = "must list your proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/8";
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], PROXIES);
const PORT = 'must be a port number';

const needs = (name, isSatisfied, error) => z.refine(isSatisfied, { path: [name], error });

const environment = z
  .object({
    DATABASE_URL: databaseAddress,
    SECRET: z.string(WEAK).min(32, WEAK).refine(looksRandom, WEAK),
    GRIEVANCE_CONTACT: z.string("must say who takes users' complaints"),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number(PORT).int(PORT).min(0, PORT).max(65535, PORT).default(4000),
    TRUST_PROXY: z.preprocess((list) => list.split(/\s*,\s*/), z.array(proxy)).optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
      .default('info'),
    MEDIA_DIR: text,
    S3_BUCKET: text,
    S3_ENDPOINT: address("the store's address").optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY: text,
    S3_SECRET_KEY: text,
    SMS_URL: address("the SMS gateway's address"),
    SMS_TOKEN: text,
    PUSH_URL: address("the push gateway's address"),
    PUSH_TOKEN: text,
    AI_URL: address('a chat-completions address').optional(),
    AI_TOKEN: text,
    AI_MODEL: text,
  })
  .check(
    needs(
      'MEDIA_DIR',
      (env) => !env.MEDIA_DIR !== !env.S3_BUCKET,
      'or S3_BUCKET, but not both, must say where photos are kept',
    ),
    needs(
      'S3_BUCKET',
      (env) => !env.S3_BUCKET || (env.S3_ENDPOINT && env.S3_ACCESS_KEY && env.S3_SECRET_KEY),
      'needs S3_ENDPOINT, S3_ACCESS_KEY and S3_SECRET_KEY',
    ),
  );

const read = (schema, variables) => {
  const given = Object.entries(variables).filter(([, value]) => value?.trim());
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  return data;
};

export const readDatabaseUrl = (variables) =>
  read(z.object({ DATABASE_URL: databaseAddress }), variables).DATABASE_URL;

/** The production settings from environment variables. Throws one sentence if any is wrong. */
export const readSettings = (variables) => {
  const env = read(environment, variables);
  return {
    databaseUrl: env.DATABASE_URL,
    secret: env.SECRET,
    grievanceContact: env.GRIEVANCE_CONTACT,
    host: env.HOST,
    port: env.PORT,
    trustProxy: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
    mediaDir: env.MEDIA_DIR,
    s3: env.S3_BUCKET && {
      bucket: env.S3_BUCKET,
      endpoint: env.S3_ENDPOINT,
      region: env.S3_REGION,
      credentials: { accessKeyId: env.S3_ACCESS_KEY, secretAccessKey: env.S3_SECRET_KEY },
    },
    webDir: fileURLToPath(new URL('../../web/dist', import.meta.url)),
    sms: { url: env.SMS_URL, token: env.SMS_TOKEN },
    push: { url: env.PUSH_URL, token: env.PUSH_TOKEN },
    ai: env.AI_URL && { url: env.AI_URL, token: env.AI_TOKEN, model: env.AI_MODEL },
    aiTimeoutMs: 25_000,
  };
};
