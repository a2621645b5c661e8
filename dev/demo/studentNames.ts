import type { SeededRandom } from './random';

const GIVEN_NAMES =
  'Aarav Aditi Akash Ananya Ankit Anjali Arjun Ayesha Bhavna Divya Farhan Gaurav Gurpreet Harsh Ishita Jyoti Karan Kavya Komal Manish Mohit Neha Nikhil Pooja Pranav Priya Rahul Ritika Rohit Sakshi Sameer Shivani Sneha Sumit Tanvi Varun Vikas Yash Zoya';
const FAMILY_NAMES =
  'Agarwal Ansari Bansal Chauhan Choudhary Dubey Gupta Jain Joshi Kumar Maurya Meena Mishra Pandey Patel Qureshi Rathore Saini Saxena Sharma Singh Tiwari Tripathi Yadav';
const DEVANAGARI_GIVEN_NAMES = 'मीरा अमित सुनील रेखा दीपिका राकेश सोनाली विवेक';
const DEVANAGARI_FAMILY_NAMES = 'शर्मा वर्मा यादव गुप्ता चौधरी सिंह';
const LOCALITIES = ['Gandhi Nagar', 'Civil Lines', 'Shastri Colony', 'Model Town', 'Vijay Nagar'];

export function drawStudentName(random: SeededRandom): string {
  const nameLists = random.drawBoolean(0.08)
    ? [DEVANAGARI_GIVEN_NAMES, DEVANAGARI_FAMILY_NAMES]
    : [GIVEN_NAMES, FAMILY_NAMES];
  return nameLists.map((names) => random.drawItem(names.split(' '))).join(' ');
}

export function drawAddress(random: SeededRandom): string {
  if (random.drawBoolean(0.4)) return '';
  return `${random.drawInteger(1, 240)}, ${random.drawItem(LOCALITIES)}`;
}
