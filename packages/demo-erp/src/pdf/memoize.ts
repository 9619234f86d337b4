const MAX_KEPT = 100;

/** Drawing is slow, and each reset asks for the same files again. The oldest go first. */
export function memoize<Content>(draw: (content: Content) => Promise<Buffer>) {
  const kept = new Map<string, Promise<Buffer>>();
  return (content: Content) => {
    const key = JSON.stringify(content);
    const file = kept.get(key) ?? draw(content);
    kept.set(key, file);
    const [oldest = key] = kept.keys();
    if (kept.size > MAX_KEPT) {
      kept.delete(oldest);
    }
    return file;
  };
}
