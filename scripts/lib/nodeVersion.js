const OLDEST_MAJOR = 24;

export const nodeIsRecent =
  Number.parseInt(process.versions.node, 10) >= OLDEST_MAJOR;

export const NODE_PACKAGE = `nodejs=${OLDEST_MAJOR}`;

export const NODE_ADVICE = `Frontline Ideas needs Node.js ${OLDEST_MAJOR} or later, and this is ${process.version}. Install it from https://nodejs.org.`;
