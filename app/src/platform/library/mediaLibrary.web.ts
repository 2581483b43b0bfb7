// A browser has no library to refer to, so whatever it picks is copied.
export const assetState = async (): Promise<'missing'> => 'missing';
export const assetFileUri = async (): Promise<null> => null;
