/** Everything that an operator can set. */
export interface Config {
  host: string;
  port: number;
  /** Holds the embedded database, local media, unsent mail files and the operator's token. */
  dataDir: string;
  /** A PostgreSQL server in place of the embedded database. */
  databaseUrl?: string;
  /** Without it, each mail becomes a file in the data folder. */
  smtpUrl?: string;
  mailFrom: string;
  /** The origin that users reach, without a trailing slash. */
  publicUrl: string;
  operatorToken: string;
  /** An S3-compatible store in place of the media folder. */
  s3?: {
    endpoint: string;
    bucket: string;
    region: string;
    accessKeyId: string;
    secretAccessKey: string;
  };
  /** The ffmpeg program: a path, or a name on PATH. */
  ffmpeg: string;
  /** Addresses of the proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  /** `TEAMID.bundle.id` of each iOS build that may use this server's passkeys. */
  appleAppIds: string[];
  /** The Android build that may use this server's passkeys. */
  androidApp?: { packageName: string; sha256Fingerprints: string[] };
  /** The exported browser client. */
  webDir: string;
  logLevel: 'silent' | 'error' | 'warn' | 'info' | 'debug';
  /** In-memory database, sample plant and one-tap sign-in. */
  demo: boolean;
}
