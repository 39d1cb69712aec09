/** Returns a field's column name, for the SQL and JSON that `CamelCasePlugin` does not see. */
export function toSnakeCase(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, '_$&').toLowerCase();
}
