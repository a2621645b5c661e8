import { markStudentLeft } from './departure/departure';
import { deleteStudent, editStudent, eraseStudent } from './studentMutations';

export const STUDENT_MUTATIONS = { editStudent, markStudentLeft, deleteStudent, eraseStudent };
