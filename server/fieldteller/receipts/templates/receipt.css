/* Extends the back office's base.css and components.css, with only what old phone browsers support. */

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100svh;
  background: linear-gradient(var(--brand), var(--brand)) top / 100% 190px no-repeat var(--background);
}
body > * {
  width: 100%;
  max-width: 440px;
  margin: 0 auto;
  padding: 0 16px;
}
main {
  flex: 1 0 auto;
}
footer {
  padding: 24px 16px;
}

.masthead {
  display: flex;
  align-items: center;
  padding: 24px 20px 20px;
  background: var(--brand);
  color: white;
  font-size: 14px;
}
.masthead .logo {
  width: 44px;
  height: 44px;
  margin-right: 12px;
  box-shadow: 0 0 0 2px var(--card);
  background: var(--card);
  color: var(--brand);
  font-size: 20px;
}
.masthead > div {
  min-width: 0;
}
.bank-name {
  font-size: 18px;
  font-weight: 700;
}

.card.receipt {
  border: 0;
  border-radius: var(--radius-hero);
  box-shadow: 0 6px 24px rgba(17, 17, 17, 0.1);
}
.verdict {
  padding: 32px 20px 24px;
  text-align: center;
  text-wrap: balance;
}
.seal {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 64px;
  height: 64px;
  margin: 0 auto 16px;
  border-radius: 50%;
  background: var(--tone);
  color: white;
  font-size: 30px;
}
.verdict h1 {
  color: var(--tone);
}
.verdict .large-amount {
  margin-top: 8px;
  font-size: 36px;
  font-size: min(11.5vw, 46px);
}
.verdict .is-long {
  font-size: 26px;
  font-size: min(6.4vw, 28px);
}
.is-void {
  color: var(--secondary);
}
.verdict > .secondary {
  margin-top: 12px;
  line-height: 1.45;
}
.details > div {
  padding: 14px 20px;
}
.details > :first-child {
  border-top: 2px dashed var(--border);
}

main .button {
  width: 100%;
  min-height: 56px;
  margin: 16px 0 10px;
  white-space: normal;
}

@media (max-height: 640px) {
  .masthead {
    padding: 12px 20px;
  }
  .verdict {
    padding: 16px;
  }
  .seal {
    width: 48px;
    height: 48px;
    margin-bottom: 8px;
    font-size: 22px;
  }
}
