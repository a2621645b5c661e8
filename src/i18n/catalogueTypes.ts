import type * as english from './en';

type Catalogue = typeof english;
type Namespace = keyof Catalogue;

/** Another language's texts for one namespace: exactly the keys of the English ones. */
export type Translation<Name extends Namespace> = Record<keyof Catalogue[Name], string>;

export type TranslatedCatalogue = { [Name in Namespace]: Translation<Name> };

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
