{% import "macros/ui.html" as ui with context %}
{% set next_step = setup_steps | rejectattr("is_done") | first %}
{% set done_count = setup_steps | selectattr("is_done") | list | length %}
<section class="card">
  {{ ui.card_header("Set up your bank", "%d of %d steps done" % (done_count, setup_steps | length), "Add your name and logo", "/admin/settings/branding") }}
  {{ ui.step_bar(setup_steps | length, done_count) }}
  <ol class="rows checklist">
    {% for step in setup_steps %}
    {% set marker %}{{ ui.icon_tile("checkmark", "success") if step.is_done else ui.avatar(loop.index | string) }}{% endset %}
    <li>
      {{ ui.identity(marker, step.title, step.description, step.path) }}
      {% if step.is_done %}{{ ui.pill("Done", "success") }}
      {% elif step == next_step %}<span class="button button-primary" aria-hidden="true">Start</span>
      {% else %}{{ ui.icon("chevron-forward") }}
      {% endif %}
    </li>
    {% endfor %}
  </ol>
</section>
