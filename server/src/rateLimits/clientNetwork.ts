const IPV6_GROUP_COUNT = 8;
const IPV6_NETWORK_GROUP_COUNT = 4;

/** The rate-limit key of a request: its IPv4 address, or its IPv6 /64, which one client can hold. */
export function getClientNetwork({ ip = '' }: { ip?: string }): string {
  if (ip.includes('.')) return ip.replace(/^::ffff:/i, '');
  const [head = [], tail = []] = ip.split('::').map((part) => part.split(':').filter(Boolean));
  const zeros = Array.from({ length: IPV6_GROUP_COUNT - head.length - tail.length }, () => '0');
  return [...head, ...zeros, ...tail].slice(0, IPV6_NETWORK_GROUP_COUNT).join(':');
}
