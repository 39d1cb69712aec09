export const PIN = '2468';

export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}
