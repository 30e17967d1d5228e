# The build context is the repository's root.

FROM debian:bookworm-slim AS kannel
RUN apt-get update \
    && apt-get install --yes --no-install-recommends gettext-base kannel \
    && rm -rf /var/lib/apt/lists/* \
    && install --directory --owner kannel /var/spool/kannel
COPY deploy/kannel.conf /etc/kannel/kannel.conf.template
USER kannel
# Below verbosity 2, Kannel logs phone numbers and texts.
ENTRYPOINT ["sh", "-c", "envsubst < /etc/kannel/kannel.conf.template > /tmp/kannel.conf && exec \"$0\" -v 2 /tmp/kannel.conf"]

FROM python:3.11-slim-bookworm AS dependencies
RUN pip install --no-cache-dir "poetry>=2.2,<3"
WORKDIR /app
COPY server/pyproject.toml server/poetry.lock server/poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim-bookworm AS server
ENV PATH="/app/.venv/bin:$PATH" PYTHONUNBUFFERED=1 MEDIA_ROOT=/var/lib/cabas/media
RUN useradd --system --create-home cabas && install --directory --owner cabas "$MEDIA_ROOT"
WORKDIR /app
COPY --from=dependencies /app/.venv .venv
COPY server/cabas cabas
COPY server/config config
COPY server/manage.py ./
USER cabas
EXPOSE 8000
CMD ["gunicorn", "--config", "config/gunicorn.conf.py"]
