/** A browser keeps each host's storage apart, so the sample season never meets the notebook at plain localhost. */
export const SAMPLE_HOST = 'sample.localhost';
