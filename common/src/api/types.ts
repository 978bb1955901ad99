import type { components } from './schema';

/** The generated API models by name, for example `Schemas['Route']`. */
export type Schemas = components['schemas'];

export type ContentPackage = Schemas['ContentPackage'];
export type ContentVersion = Schemas['ContentVersion'];
export type Route = Schemas['Route'];
export type Stage = Schemas['Stage'];
export type Village = Schemas['Village'];
export type Resource = Schemas['Resource'];
export type ResourceType = Resource['type'];
export type ResourceCategory = Resource['category'];
export type GuideEvent = Schemas['Event'];
export type Source = Schemas['Source'];
