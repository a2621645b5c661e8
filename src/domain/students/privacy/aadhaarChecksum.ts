/** The multiplication and permutation tables of the Verhoeff checksum, a string for each row. */
const VERHOEFF_PRODUCTS = [
  '0123456789',
  '1234067895',
  '2340178956',
  '3401289567',
  '4012395678',
  '5987604321',
  '6598710432',
  '7659821043',
  '8765932104',
  '9876543210',
];
const VERHOEFF_PERMUTATIONS = [
  '0123456789',
  '1576283094',
  '5803796142',
  '8916043527',
  '9453126870',
  '4286573901',
  '2793806415',
  '7046913258',
];

/** Every issued Aadhaar number starts with 2 to 9, and ends with a Verhoeff check digit. */
export function isValidAadhaarNumber(digits: string): boolean {
  const checksum = [...digits].reverse().reduce((product, digit, index) => {
    const factor = Number(VERHOEFF_PERMUTATIONS[index % 8]?.[Number(digit)]);
    return Number(VERHOEFF_PRODUCTS[product]?.[factor]);
  }, 0);
  return checksum === 0 && /^[2-9]/.test(digits);
}
