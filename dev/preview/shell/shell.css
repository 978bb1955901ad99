body:has(.shell) {
  margin: 0;
  background: #d9d5c7;
  color: #20262b;
  font-size: 13px;
}

.shell {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  padding: 20px;
}

.phone-frame {
  position: sticky;
  top: 20px;
  flex: none;
  padding: 10px;
  border-radius: 54px;
  background: #14191c;
  box-shadow:
    inset 0 0 0 2px #4a5358,
    0 24px 48px rgb(32 38 43 / 28%);
}

.phone-frame iframe {
  display: block;
  max-height: calc(100vh - 60px);
  border: 0;
  border-radius: 44px;
  background: #00565e;
}

.panel {
  flex: 0 1 760px;
  columns: 340px;
  column-gap: 16px;
}

.panel h1 {
  column-span: all;
  margin: 12px 0 20px;
  font: 26px 'Comfortaa-Bold';
  color: #00565e;
}

.panel section {
  break-inside: avoid;
  display: grid;
  gap: 8px;
  margin-bottom: 16px;
  padding: 16px;
  border-radius: 16px;
  background: #fffefa;
}

.panel h2 {
  margin: 0 0 4px;
  font: 15px 'Comfortaa-Bold';
}

.field {
  display: grid;
  grid-template-columns: 104px minmax(0, 1fr);
  align-items: center;
  gap: 8px;
}

.field > span {
  color: #566168;
}

.panel :is(button, input, select) {
  box-sizing: border-box;
  min-height: 30px;
  padding: 0 10px;
  border: 1px solid #ddd7c7;
  border-radius: 15px;
  background: none;
  color: inherit;
  font: inherit;
}

.panel button {
  cursor: pointer;
}

.segments {
  display: flex;
  border-radius: 15px;
  background: #eae4d4;
}

.segments button {
  flex: auto;
  padding: 0 4px;
  border: 0;
}

.segments button[aria-pressed='true'] {
  background: #00707a;
  color: white;
}

.actions {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
}

.actions button {
  border-color: #00707a;
  color: #00707a;
}

.log {
  display: grid;
  gap: 8px;
  max-height: 220px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  overflow-wrap: anywhere;
  list-style: none;
}

.log button {
  width: 100%;
  padding: 8px 12px;
  text-align: left;
}

.log a {
  color: #00707a;
}
