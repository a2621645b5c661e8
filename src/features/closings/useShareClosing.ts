import { useLibrary } from '../../hooks/useLibrary';
import { useOpenWhatsApp } from '../messages/useContactActions';
import { formatClosingSummary, type ClosingSummary } from './closingText';

/** The returned function opens WhatsApp's list of chats, with the summary as the message. */
export function useShareClosing(): (closing: ClosingSummary) => Promise<boolean> {
  const { library } = useLibrary();
  const openWhatsApp = useOpenWhatsApp();
  return (closing) => openWhatsApp('', formatClosingSummary(library, closing));
}
