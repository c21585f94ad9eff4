@font-face {
  font-family: 'Inter-Regular';
  src: url('/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Inter-Bold';
  src: url('/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: 'Inter-ExtraBold';
  src: url('/fonts/Inter-ExtraBold.ttf');
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
.workbench {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: safe center;
  justify-content: safe center;
  overflow: auto;
  padding: 16px;
  background: #cbd5e1;
  color: #0f172a;
  font: 14px/20px 'Inter-Regular';
}
.device {
  flex: none;
  max-height: calc(100vh - 52px);
  border: 10px solid #0f172a;
  border-radius: 36px;
  background: #0f172a;
  box-shadow: 0 20px 50px rgb(15 23 42 / 30%);
}
.panel {
  display: grid;
  flex: none;
  gap: 10px;
  width: 260px;
  padding: 20px;
  border-radius: 20px;
  background: #fff;
}
.panel h1 {
  margin: 0;
  font: 20px 'Inter-ExtraBold';
}
.panel label {
  display: grid;
  gap: 3px;
  color: #56657a;
  font: 11px 'Inter-Bold';
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.panel :is(select, textarea, button),
.date-input {
  padding: 7px 10px;
  border: 1px solid #e2e8f0;
  border-radius: 10px;
  background: #f1f5f9;
  color: #0f172a;
  font: 14px/20px 'Inter-Regular';
  resize: none;
}
.date-input {
  margin-top: 8px;
  padding: 14px;
  font-size: 17px;
}
.date-input.dark {
  border-color: #263242;
  background: #111923;
  color: #f8fafc;
  color-scheme: dark;
}
/* A phone's multi-line input grows with its text. */
textarea:not(.panel *) {
  field-sizing: content;
}

/* A modal takes focus when it opens, and a phone draws no ring for that. */
[aria-modal] :focus-visible {
  outline: none;
}
