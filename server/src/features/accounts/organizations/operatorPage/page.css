/* The values of app/src/theme. This page is served without the app's bundle. */
:root {
  --indigo: #1d1283;
  --action: #492ed1;
  --font:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial,
    sans-serif;
  --muted: #555;
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  color: #333;
  background: #fff;
  font: 16px/1.4 var(--font);
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  column-gap: 16px;
  padding: 4px 16px;
  color: #fff;
  background: var(--indigo);
}
header a {
  flex: none;
  padding: 13px 0;
  color: inherit;
}
h1,
h2 {
  font-size: 20px;
}
h1 span {
  font-weight: normal;
}
h2,
h3 {
  color: var(--indigo);
}
h3 {
  font-size: 18px;
}
main {
  max-width: 640px;
  margin: auto;
  padding: 24px 16px;
}
#desk {
  display: grid;
  gap: 32px;
}
form,
section,
ul {
  display: grid;
  gap: 16px;
  padding: 0;
}
label {
  display: grid;
  gap: 4px;
  font-weight: bold;
}
small {
  color: var(--muted);
  font-size: 14px;
}
form small {
  margin-top: -12px;
}
.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px;
}
input {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid #8a8a8a;
  border-radius: 8px;
  color: inherit;
  background: #f7f7f7;
  font: 16px var(--font);
}
button,
.button {
  padding: 12px 16px;
  border: 1.5px solid var(--action);
  border-radius: 10px;
  color: #fff;
  background: var(--action);
  font: inherit;
  font-weight: bold;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
button.secondary {
  flex: none;
  color: var(--action);
  background: #fff;
}
button:active,
button:disabled {
  opacity: 0.65;
}
[role='alert'],
#unanswered,
#created {
  padding: 16px;
  border-radius: 8px;
  background: #fceae8;
}
#unanswered {
  background: #fff3d6;
}
#created {
  outline: none;
  background: #e3f5e9;
}
li small {
  display: block;
  white-space: pre-line;
}
.actions {
  display: flex;
  gap: 8px;
}
li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 16px;
  border: 1px solid #ddd;
  border-radius: 10px;
}
