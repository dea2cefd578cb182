:root {
  color-scheme: light dark;
  --blue: light-dark(#0069b4, #60a5fa);
  --screen: light-dark(#f2f2f7, #000);
}
body {
  max-width: 1080px;
  margin: 0 auto;
  padding: 32px 16px;
  background: var(--screen);
  color: light-dark(#111827, #f9fafb);
  font:
    16px/1.5 Montserrat,
    system-ui,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  align-items: center;
  justify-content: space-between;
}
main {
  display: grid;
  gap: 0 32px;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 400px), 1fr));
}
h1 {
  margin: 0;
  font-size: 28px;
}
h2 {
  margin: 24px 0 8px;
  font-size: 18px;
}
a {
  color: var(--blue);
  font-weight: 600;
}
small {
  display: block;
  color: light-dark(#5b6472, #9ca3af);
  font-size: 14px;
}
code {
  user-select: all;
}
pre {
  font-size: 13px;
  white-space: pre-wrap;
}
summary {
  cursor: pointer;
  list-style: none;
}
.card {
  margin: 0;
  padding: 16px;
  border-radius: 20px;
  background: light-dark(#fff, #1c1c1e);
  overflow-wrap: anywhere;
}
ol.card {
  display: grid;
  gap: 8px;
  padding-left: 40px;
}
ul.card {
  padding-block: 0;
}
ul.card > li {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  padding: 12px 0;
}
ul.card > li + li {
  border-top: 1px solid light-dark(#e5e7eb, #3a3a3c);
}
ul.card > li > :first-child {
  flex: 1 160px;
}
.pill,
.button {
  padding: 10px 16px;
  border-radius: 24px;
  background: var(--screen);
  font-size: 16px;
  text-decoration: none;
  white-space: nowrap;
}
.button {
  border: 0;
  font-family: inherit;
  font-weight: 600;
  cursor: pointer;
  padding-inline: 24px;
  background: light-dark(#0069b4, #2563eb);
  color: #fff;
}
