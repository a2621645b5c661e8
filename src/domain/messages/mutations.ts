import { recordReminder } from './contactMutations';
import { addTemplate, deleteTemplate, editTemplate } from './templateMutations';

export const MESSAGE_MUTATIONS = { recordReminder, addTemplate, editTemplate, deleteTemplate };
