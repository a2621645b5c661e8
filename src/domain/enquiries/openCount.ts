import type { Library } from '../library/library';
import type { LibraryChanges } from '../mutations/definition';

export function countOpenEnquiries(library: Library): number {
  return library.openEnquiryCount ?? 0;
}

/** Every mutation that opens, closes or deletes an open enquiry returns these changes. */
export function changeOpenCount(library: Library, delta: number): LibraryChanges {
  if (delta === 0) return {};
  return { openEnquiryCount: Math.max(0, countOpenEnquiries(library) + delta) };
}

/** A library without enquiries pays no reads for them. */
export function hasUsedEnquiries(library: Library): boolean {
  return library.openEnquiryCount !== undefined;
}
