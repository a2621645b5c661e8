import { deleteStudent, editStudent, eraseStudent, markStudentLeft } from './studentMutations';

export const STUDENT_MUTATIONS = { editStudent, markStudentLeft, deleteStudent, eraseStudent };
