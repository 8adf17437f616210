{% extends "console/base.html" %}
{% import "console/packs/macros.html" as packs %}
