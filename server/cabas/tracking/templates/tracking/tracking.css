.centered {
  justify-items: center;
  text-align: center;
}

section.centered {
  padding-block: 24px;
}

.figure {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.25;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.divided {
  padding-top: 12px;
  border-top: 1px dashed var(--divider);
}

.hint {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--primary-tint);
  color: var(--primary-text);
  font-size: 0.875rem;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary-text);
  font-weight: 700;
}

.tile.large {
  width: 64px;
  height: 64px;
}

.tile.large .icon {
  width: 32px;
  height: 32px;
}

.tile.success {
  background: var(--success-tint);
  color: var(--success);
}

.tile.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.steps {
  gap: 0;
  padding-block: 8px;
  list-style: none;
}

.step {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  color: var(--text-secondary);
  font-size: 0.9375rem;
}

.step + .step::before {
  position: absolute;
  bottom: calc(50% + 16px);
  left: 13px;
  width: 2px;
  height: 12px;
  background: var(--divider);
  content: '';
}

.step.done + .step::before {
  background: var(--success);
}

.step .label {
  flex: 1;
}

.step.done .label {
  color: var(--text);
}

.step.current .label {
  color: var(--primary-text);
  font-weight: 600;
}

.marker {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  border: 2px solid var(--input-border);
  border-radius: 50%;
}

.marker .icon {
  width: 16px;
  height: 16px;
  stroke-width: 3;
}

.done .marker {
  border-color: var(--success);
  background: var(--success-tint);
  color: var(--success);
}

.current .marker {
  border-color: var(--primary-text);
  background: radial-gradient(var(--primary-text) 4px, var(--primary-tint) 5px);
}

fieldset {
  display: grid;
  gap: 4px;
  padding: 0;
  border: 0;
}

legend {
  width: 100%;
  margin-bottom: 8px;
}

.stars {
  display: flex;
}

.star {
  position: relative;
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 12px;
  color: var(--input-border);
}

.star .icon {
  width: 36px;
  height: 36px;
  stroke-width: 1.5;
}

.star input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.star:has(:focus-visible) {
  outline: 2px solid var(--primary-text);
}

/* Two rules: a browser without :has() drops the second one and still marks the chosen star. */
.star.filled .icon,
.star :checked + .icon {
  color: var(--star);
  fill: currentcolor;
}

.star:has(~ .star :checked) .icon {
  color: var(--star);
  fill: currentcolor;
}
