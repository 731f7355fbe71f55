import { colors } from '@/constants/theme';

/** Makes every scrollbar of the page thin and light. */
export function styleScrollbars(): void {
  const style = document.createElement('style');
  style.textContent = `* { scrollbar-width: thin; scrollbar-color: ${colors.muted} ${colors.clear} }`;
  document.head.append(style);
}
