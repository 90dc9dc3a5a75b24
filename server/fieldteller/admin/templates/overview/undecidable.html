{% import "macros/ui.html" as ui with context %}
<section class="card">
  {{ ui.card_header("Stuck submissions", "No supervisor of the branch is allowed to decide these") }}
  {% if undecidable_submissions.items %}
  <ul class="rows">
    {% for submission, highest_limit_minor in undecidable_submissions.items %}
    {% set subtitle %}
      {{ submission.kind | label }} · {{ submission.branch_name }} · {{ submission.created_at | time }}<br>
      <span class="text-warning">
        {% if highest_limit_minor is none %}Needs another supervisor, or a covering one
        {% else %}Above the highest approval limit, {{ highest_limit_minor | money }}
        {% endif %}
      </span>
    {% endset %}
    <li>
      {{ ui.identity(ui.icon_tile("time", "warning"), submission.title, subtitle, "/admin/branches/" ~ submission.branch_id) }}
      {% if submission.amount_minor %}<strong class="number">{{ submission.amount_minor | amount }}</strong>{% endif %}
    </li>
    {% endfor %}
  </ul>
  {% set hidden_count = undecidable_submissions.total_count - undecidable_submissions.items | length %}
  {% if hidden_count %}<p class="card-footer note">And {{ hidden_count | count_of("newer one") }}.</p>{% endif %}
  {% else %}
  {{ ui.empty_state("checkmark-circle", "Nothing is stuck", "A supervisor can decide every waiting submission.", is_compact=true) }}
  {% endif %}
</section>
