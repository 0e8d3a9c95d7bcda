/**
 * JSDoc types for editors. `Name` is a schema of the server's OpenAPI file, such as "PropertySummary".
 *
 * @typedef {import("./schema").components["schemas"]} Schemas
 */

/**
 * @template {keyof Schemas} Name
 * @typedef {Schemas[Name] & { isPending?: boolean, isRejected?: boolean }} OverlaidRecord
 */

/**
 * @template {keyof Schemas} Name
 * @typedef {object} ListQuery
 * @property {OverlaidRecord<Name>[]} items
 * @property {number} totalCount
 * @property {boolean} isComplete Every page is loaded.
 * @property {boolean} isLoading
 * @property {import("./ApiError").ApiError | null} error Set only when there is nothing to show.
 * @property {() => Promise<void>} refresh
 * @property {() => void} loadMore
 * @property {boolean} isLoadingMore
 * @property {(item: object) => void} reportVisibleItem Selects the pages that a refetch covers.
 */

/**
 * @template {keyof Schemas} Name
 * @typedef {object} RecordQuery
 * @property {OverlaidRecord<Name> | undefined} data
 * @property {boolean} isListSnapshot Offline, `data` is a cached list's item and lacks the rest.
 * @property {boolean} isLoading
 * @property {import("./ApiError").ApiError | null} error Set only when there is nothing to show.
 * @property {() => Promise<void>} refresh
 */

export {};
