import { InvalidArgumentError, Option } from 'commander';

function parsePort(text: string): number {
  if (!/^\d+$/.test(text.trim()) || Number(text) > 65_535) {
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  }
  return Number(text);
}

// An unset shell variable would otherwise mean every interface, or this folder.
function notEmpty(text: string): string {
  if (text.trim() === '') throw new InvalidArgumentError('It is empty.');
  return text;
}

export const portOption = new Option(
  '--port <number>',
  'the port to listen on; 0 takes a free one',
)
  .argParser(parsePort)
  .default(3000);

export const hostOption = new Option(
  '--host <address>',
  'the address to listen on; 0.0.0.0 opens the server to the network',
)
  .argParser(notEmpty)
  .default('127.0.0.1');

export const dataOption = new Option(
  '--data <dir>',
  'the folder for the embedded database, media and mail files',
)
  .argParser(notEmpty)
  .default('./data');
