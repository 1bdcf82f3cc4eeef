export const VISIT_JSON_FORMAT = 'mameguri-visits';
export const VISIT_JSON_VERSION = 1;
