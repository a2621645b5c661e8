import type { Language } from '../domain';
import type { CATALOGUES } from './catalogues';

type Namespace = keyof typeof CATALOGUES;
type Catalogue = { [Name in Namespace]: (typeof CATALOGUES)[Name]['en'] };

/** Another language's texts for one namespace: exactly the keys of the English ones. */
export type Translation<EnglishTexts> = Record<keyof EnglishTexts, string>;

export type CompleteCatalogues = {
  [Name in Namespace]: Record<Language, Translation<Catalogue[Name]>>;
};

type Placeholder<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholder<Rest>
  : never;

type Entry<
  Name extends Namespace,
  Key extends string,
  Text,
> = Key extends `${infer BaseKey}_${'one' | 'other'}`
  ? { key: `${Name}:${BaseKey}`; placeholder: Placeholder<Text> | 'count' }
  : { key: `${Name}:${Key}`; placeholder: Placeholder<Text> };

type NamespaceEntry<Name extends Namespace> = {
  [Key in keyof Catalogue[Name] & string]: Entry<Name, Key, Catalogue[Name][Key]>;
}[keyof Catalogue[Name] & string];

type CatalogueEntry = { [Name in Namespace]: NamespaceEntry<Name> }[Namespace];

export type PlaceholdersByKey = { [Item in CatalogueEntry as Item['key']]: Item['placeholder'] };

export type TranslationKey = keyof PlaceholdersByKey;

/** The keys whose text has no placeholder, for tables that are translated when they render. */
export type PlainKey = {
  [Key in TranslationKey]: [PlaceholdersByKey[Key]] extends [never] ? Key : never;
}[TranslationKey];
