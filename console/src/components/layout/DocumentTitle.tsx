export function DocumentTitle({ title }: { title: string }) {
  return <title>{`${title} · Buriti`}</title>;
}
