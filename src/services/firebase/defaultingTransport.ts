import { addStoredDefaults, type DocumentQuery } from '../../domain';
import type { DocumentListener } from '../interfaces';
import type { Transport } from './transport';

function getPathSegment(path: string, index: number): string {
  return path.split('/').at(index) ?? '';
}

/** Gives every document that is read the fields that an earlier release did not store. */
export function wrapWithDefaults(transport: Transport): Transport {
  return {
    ...transport,

    async getDocument<Document>(path: string) {
      const document = await transport.getDocument<Document>(path);
      return addStoredDefaults(getPathSegment(path, -2), document);
    },

    async queryDocuments<Document>(query: DocumentQuery) {
      const collectionId = getPathSegment(query.collectionPath, -1);
      const documents = await transport.queryDocuments<Document>(query);
      return documents.map((document) => addStoredDefaults(collectionId, document));
    },

    watchDocument<Document>(path: string, listener: DocumentListener<Document>) {
      return transport.watchDocument<Document>(path, {
        ...listener,
        onChange: (document) =>
          listener.onChange(addStoredDefaults(getPathSegment(path, -2), document)),
      });
    },
  };
}
