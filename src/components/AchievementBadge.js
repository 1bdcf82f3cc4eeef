import IconBadge from './IconBadge';

export default function AchievementBadge({ achievement, size = 48 }) {
  const { icon, isEarned } = achievement;
  if (!isEarned) return <IconBadge name={`${icon}-outline`} size={size} color="textSecondary" />;
  return <IconBadge name={icon} size={size} color="medal" backgroundColor="medalSurface" />;
}
