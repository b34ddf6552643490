import { Upload } from 'tus-js-client';

export const loadTus = async (): Promise<typeof Upload> => Upload;
