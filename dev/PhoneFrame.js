import { LIGHT_COLORS as colors } from '../src/constants/theme';
import { SCENARIOS } from './scenarios';

/** An iframe gives the app a phone's window size, which its sheets and dimensions depend on. */
export default function PhoneFrame({ scenarioName }) {
  return (
    <div style={styles.page}>
      <iframe title="Mameguri" src={window.location.href} style={styles.phone} />
      <nav style={styles.menu}>
        <h2>Scenarios</h2>
        {Object.entries(SCENARIOS).map(([name, { label }]) => (
          <a
            key={name}
            href={`?scenario=${name}`}
            style={name === scenarioName ? styles.selectedLink : styles.link}
          >
            {label}
          </a>
        ))}
      </nav>
    </div>
  );
}

const link = {
  padding: '8px 14px',
  borderRadius: 20,
  color: colors.textPrimary,
  textDecoration: 'none',
};

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    background: colors.border,
  },
  phone: {
    flex: 'none',
    width: 390,
    height: 'min(844px, 94vh)',
    border: `8px solid ${colors.primary}`,
    borderRadius: 36,
  },
  menu: { display: 'flex', flexDirection: 'column', font: '14px system-ui' },
  link,
  selectedLink: { ...link, background: colors.primary, color: colors.onPrimary },
};
