module.exports = {
  dialect: 'sqlite',
  casing: 'snake_case',
  schema: './src/storage/schema.js',
  out: './src/storage/migrations',
};
