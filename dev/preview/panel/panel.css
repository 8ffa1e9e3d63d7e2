body {
  margin: 0;
  background: #e3e6ef;
  color: #2f3647;
  font: 14px Inter-Regular;
}

main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100vh;
}

iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #15181f;
  border-radius: 54px;
  background: #fff;
  box-shadow: 0 24px 60px #2f364740;
  /* The page in an iframe takes its preferred color scheme from here. */
  color-scheme: light;
}

iframe[data-dark='true'] {
  color-scheme: dark;
}

iframe[data-small='true'] {
  width: 320px;
  height: min(640px, 100vh - 44px);
  border-radius: 28px;
}

aside {
  display: grid;
  gap: 10px;
  width: 380px;
  max-height: 100vh;
  overflow-y: auto;
}

h1 {
  margin: 12px 0 0;
  font: 20px Inter-Bold;
}

h2,
p {
  margin: 0;
  overflow-wrap: anywhere;
}

h2 {
  font: 14px Inter-SemiBold;
}

p,
small {
  color: #5c6270;
  font-size: 12px;
}

section {
  display: grid;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 14px;
  background: #fff;
}

label,
form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

button,
select,
input {
  padding: 6px 10px;
  border: 1px solid #c9cedb;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
  accent-color: #0065d6;
}

form input {
  flex: 1;
  min-width: 0;
}

button {
  cursor: pointer;
}

button:hover,
button[aria-pressed='true'] {
  border-color: #0065d6;
  background: #e9f3ff;
}

.logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.logins button {
  display: grid;
  text-align: left;
}
