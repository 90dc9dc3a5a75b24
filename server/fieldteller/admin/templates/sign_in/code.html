{% extends "layouts/public.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Check your e-mail{% endblock %}
{% block content %}
<p class="secondary centred">We sent you a code. It works for 5 minutes.</p>
{% call forms.post_form(form, action="/admin/sign-in/code") %}
  {{ forms.field(form.code, class="code-input", value="") }}
  <button class="button button-primary">Continue</button>
{% endcall %}
<div class="actions actions-spread">
  {{ ui.link_button("Start again", "/admin/sign-in", variant="text") }}
  {{ forms.post_button("Send another code", "/admin/sign-in/resend", "text") }}
</div>
{% endblock %}
