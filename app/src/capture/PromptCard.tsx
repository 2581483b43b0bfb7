export function PromptCard(): null {
  return null;
}
