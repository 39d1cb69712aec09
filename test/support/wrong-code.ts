export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}
