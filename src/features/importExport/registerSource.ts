import type { Register } from '../../registers/reading/register';

export interface RegisterSource {
  /** The file's name, or the words for pasted rows. */
  name: string;
  register: Register;
}
