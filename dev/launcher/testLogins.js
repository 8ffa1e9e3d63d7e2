import {DEMO_PROFILE} from '../demo/demoProfile.js';
import {TEST_PASSWORD} from '../testing/index.js';

export const TEST_LOGINS = DEMO_PROFILE.users.map(
  ({name, email, role, isAdmin}) => ({
    name,
    email,
    password: TEST_PASSWORD,
    role: isAdmin ? `${role}, admin` : role,
  }),
);

/** `addresses` maps each label to its address; an empty one is left out. */
export function printSummary(addresses) {
  const formatLine = (label, text) => `  ${label.padEnd(20)}${text}`;
  const lines = [
    '\nRoutebook is running. Ctrl+C stops it.\n',
    ...Object.entries(addresses)
      .filter(([, address]) => address)
      .map(([label, address]) => formatLine(label, address)),
    `\nTest logins, all with the password ${TEST_PASSWORD}\n`,
    ...TEST_LOGINS.map(({email, name, role}) =>
      formatLine(email, `${name} (${role})`),
    ),
  ];
  console.log(`${lines.join('\n')}\n`);
}
