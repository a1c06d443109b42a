/** Defines a `storageApi` endpoint from a storage function `(database, argument)`. */
export const defineQuery = (builder, readRows, providesTags) =>
  builder.query({
    query: argument => services => readRows(services.database, argument),
    providesTags,
  });
