export default function ExploreRoute(): null {
  return null;
}
