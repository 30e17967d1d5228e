name: cabas

x-server: &server
  build: { context: .., dockerfile: deploy/Dockerfile, target: server }
  restart: unless-stopped
  env_file: .env
  environment:
    DATABASE_URL: ${DATABASE_URL:-postgres://cabas:${POSTGRES_PASSWORD}@postgres/cabas}
    REDIS_URL: redis://redis:6379/0
    KANNEL_URL: http://bearerbox:13013
  volumes:
    - media:/var/lib/cabas/media
  depends_on:
    migrate: { condition: service_completed_successfully }

x-kannel: &kannel
  build: { context: .., dockerfile: deploy/Dockerfile, target: kannel }
  restart: unless-stopped
  environment:
    KANNEL_USERNAME: ${KANNEL_USERNAME:?}
    KANNEL_PASSWORD: ${KANNEL_PASSWORD:?}
  volumes:
    - ./smsc.conf:/etc/kannel/smsc.conf:ro
    - sms-spool:/var/spool/kannel

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  migrate:
    <<: *server
    restart: 'no'
    command: sh -c 'python manage.py check --deploy --fail-level WARNING && python manage.py migrate'
    depends_on:
      postgres: { condition: service_healthy }

  api:
    <<: *server
    deploy: { replicas: 2 }
    stop_grace_period: 35s
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - import urllib.request; urllib.request.urlopen('http://localhost:8000/ready')
      interval: 15s

  live:
    <<: *server
    command: uvicorn config.asgi:application --host 0.0.0.0 --lifespan off --ws-max-size 4096

  worker:
    <<: *server
    command: celery --quiet --app config worker --concurrency 4

  beat:
    <<: *server
    command: celery --quiet --app config beat --schedule /tmp/beat-schedule

  postgres:
    image: postgres:15
    restart: unless-stopped
    # Terse errors omit the row values that a constraint violation quotes.
    command: postgres -c log_error_verbosity=terse -c log_min_error_statement=panic
    environment:
      POSTGRES_USER: cabas
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username cabas
      interval: 5s

  redis:
    image: redis:7
    restart: unless-stopped
    command: ['redis-server', '--save', ''] # Redis holds nothing that needs to be kept.

  bearerbox:
    <<: *kannel
    command: /usr/sbin/bearerbox

  smsbox:
    <<: *kannel
    command: /usr/sbin/smsbox
    network_mode: service:bearerbox

  gorush:
    profiles: [push]
    image: appleboy/gorush:1.23.0
    restart: unless-stopped
    environment:
      GORUSH_ANDROID_ENABLED: 'true'
      GORUSH_ANDROID_KEY_PATH: /keys/fcm.json
      GORUSH_IOS_ENABLED: 'true'
      GORUSH_IOS_KEY_PATH: /keys/apns.p8
      GORUSH_IOS_KEY_ID: ${APNS_KEY_ID:-}
      GORUSH_IOS_TEAM_ID: ${APNS_TEAM_ID:-}
      GORUSH_IOS_PRODUCTION: 'true'
      GORUSH_LOG_HIDE_MESSAGES: 'true'
    volumes:
      - ./push-keys:/keys:ro

volumes:
  certificates:
  database:
  media:
  sms-spool:
