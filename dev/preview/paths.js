/** The preview lives under these two paths; every other one goes to the API. */
export const PREVIEW_BASE_PATH = '/preview/';
export const TOOLS_PATH = '/preview-tools';
