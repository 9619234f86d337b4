:root {
  --page: #f8f9fa;
  --card: #fff;
  --text: #26263a;
  --soft: #5a5a7c;
  --line: #e6e6ef;
  --edge: #8b8ba3;
  --tint: #ecebfe;
  --ink: #5550e6;
  --fill: #5550e6;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #14141c;
    --card: #22222e;
    --text: #f1f1f6;
    --soft: #b5b5c8;
    --line: #363648;
    --tint: #302e58;
    --ink: #bdbbfd;
  }
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    15px/1.4 system-ui,
    sans-serif;
}
h1,
h2,
p,
ol,
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
h1 {
  font-size: 26px;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 17px;
}
p {
  color: var(--soft);
}
:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  padding: 16px 24px;
}
.phone {
  padding: 10px;
  border-radius: 36px;
  background: #1c1c28;
  box-shadow:
    0 0 0 1px #ffffff26,
    0 16px 40px #14143c33;
}
.phone iframe {
  display: block;
  border: 0;
  border-radius: 26px;
  background: var(--page);
}
.office {
  display: flex;
  flex: 1 1 520px;
  flex-direction: column;
  gap: 14px;
  min-width: 0;
  max-width: 760px;
}
/* Beside the phone, the lists scroll so that the whole office stays level with it. */
@media (min-width: 1018px) {
  .office {
    height: 864px;
  }
  section:has(ul) {
    flex: 1 1 0;
    min-height: 0;
  }
  section[aria-labelledby='documents'] {
    flex-grow: 1.3;
  }
}

header,
section li,
.trouble,
label {
  display: flex;
  align-items: center;
  gap: 8px;
}
header,
.trouble {
  flex-wrap: wrap;
}
header > div,
section li > div {
  flex: 1;
  min-width: 0;
}
.office > header > div {
  flex-basis: 260px;
}

.steps {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 16px;
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--tint);
  counter-reset: step;
}
.steps li {
  position: relative;
  padding-inline-start: 34px;
  counter-increment: step;
}
.steps li::before {
  content: counter(step);
  position: absolute;
  inset-inline-start: 0;
  width: 24px;
  border-radius: 50%;
  background: var(--fill);
  color: #fff;
  font-size: 13px;
  font-weight: 700;
  line-height: 24px;
  text-align: center;
}
kbd {
  padding: 1px 6px;
  border-radius: 6px;
  background: var(--card);
  color: var(--ink);
  font: inherit;
  font-weight: 700;
  letter-spacing: 0.04em;
}

section {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: 14px;
  background: var(--card);
  box-shadow:
    0 1px 2px #14143c14,
    0 4px 14px #14143c0a;
}
section header {
  padding: 12px 16px;
  border-bottom: 1px solid var(--line);
}
section ul {
  overflow-y: auto;
}
section li {
  padding: 8px 16px;
}
section li + li {
  border-top: 1px solid var(--line);
}
section li span {
  margin-inline-start: 4px;
}
section li p {
  overflow: hidden;
  font-size: 13px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.count {
  margin-inline-end: auto;
  padding: 1px 9px;
  border-radius: 20px;
  background: var(--tint);
  color: var(--ink);
  font-size: 13px;
  font-weight: 700;
}
.trouble {
  flex: none;
  flex-direction: row;
  padding: 10px 16px;
}
.trouble label {
  margin-inline-start: auto;
}

button,
.button,
input,
select {
  min-height: 36px;
  padding: 0 12px;
  border: 1px solid var(--line);
  border-radius: 9px;
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-size: 14px;
}
input,
select {
  border-color: var(--edge);
}
label {
  color: var(--soft);
  font-size: 14px;
}
button,
.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  color: var(--ink);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
button:hover,
.button:hover {
  background: var(--tint);
}
button:active {
  opacity: 0.7;
}
button.primary {
  border-color: var(--fill);
  background: var(--fill);
  color: #fff;
}
button[role='switch'] {
  gap: 10px;
  padding-inline: 0 20px;
  border: 0;
  background: none;
  color: var(--text);
  font-size: 15px;
}
[role='switch']::before {
  content: '';
  width: 40px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 8.5px, transparent 9.5px) 0 0 / 24px
    24px no-repeat var(--edge);
  transition: background 0.15s;
}
[aria-checked='true']::before {
  background-color: #6c67fa;
  background-position: 16px 0;
}

/* It keeps its place when empty, so that nothing moves under the pointer. */
[role='status'] {
  position: sticky;
  bottom: 12px;
  flex: none;
  min-height: 41px;
  padding: 10px 16px;
  border-radius: 14px;
  background: var(--text);
  color: var(--page);
}
[role='status']:empty {
  opacity: 0;
  pointer-events: none;
}

@media (max-width: 560px) {
  main {
    padding-inline: 0;
  }
  .phone {
    max-width: 100%;
    padding: 0;
    border-radius: 26px;
  }
  .phone iframe {
    max-width: 100%;
  }
  .office {
    padding-inline: 12px;
  }
  .steps {
    grid-template-columns: 1fr;
  }
  section li {
    flex-wrap: wrap;
  }
  section li > div {
    flex-basis: 100%;
  }
}
