export function PaywallRunner(): null {
  return null;
}
