x-logging: &logging
  driver: local

services:
  caddy:
    image: caddy:2
    restart: unless-stopped
    logging: *logging
    ports: ['80:80', '443:443']
    environment:
      SITE_ADDRESS: ${DOMAIN:?is not set}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy_data:/data
    networks:
      default:
        # The API reaches Keycloak at its public address, which is also the tokens' issuer.
        aliases: ['${DOMAIN}']

  api:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    restart: unless-stopped
    logging: *logging
    init: true
    # Longer than SHUTDOWN_TIMEOUT_MS.
    stop_grace_period: 40s
    healthcheck:
      test: node -e "fetch('http://127.0.0.1:3000/health').then(({ ok }) => process.exit(Number(!ok)))"
      interval: 10s
      start_period: 60s
    deploy:
      replicas: 2
    environment:
      DATABASE_URL: &database_url postgres://curbloop:${DATABASE_PASSWORD:?is not set}@postgres/curbloop
      PUBLIC_URL: https://${DOMAIN}
      TRUSTED_PROXY_COUNT: '1'
      METRICS_PORT: '9464'
      JWT_SECRET: ${JWT_SECRET:?is not set}
      OIDC_ISSUER: https://${DOMAIN}/realms/curbloop
      OIDC_ADMIN_URL: http://keycloak:8080/admin/realms/curbloop
      OIDC_CLIENT_ID: curbloop
      OIDC_CLIENT_SECRET: ${OIDC_CLIENT_SECRET:?is not set}
      CURRENCY: ${CURRENCY:?is not set}
      SERVICE_TIME_ZONE: ${SERVICE_TIME_ZONE:?is not set}
      MAP_CENTER: ${MAP_CENTER:?is not set}
      SWITCH_OFFERS_ENABLED: ${SWITCH_OFFERS_ENABLED:-}
      HOST_COMMISSION_PERCENT: ${HOST_COMMISSION_PERCENT:-}
      DATABASE_POOL_SIZE: ${DATABASE_POOL_SIZE:-}
      DATABASE_TIMEOUT_MS: ${DATABASE_TIMEOUT_MS:-}
      READS_PER_MINUTE: ${READS_PER_MINUTE:-}
      WRITES_PER_MINUTE: ${WRITES_PER_MINUTE:-}
      LOG_LEVEL: ${LOG_LEVEL:-}
    volumes:
      - app_data:/data
    depends_on: &after_postgres
      postgres:
        condition: service_healthy

  keycloak:
    image: keycloak/keycloak:26.4
    restart: unless-stopped
    logging: *logging
    command: start --import-realm
    environment:
      KC_DB: postgres
      KC_DB_URL: jdbc:postgresql://postgres/keycloak
      KC_DB_USERNAME: keycloak
      KC_DB_PASSWORD: ${KEYCLOAK_DATABASE_PASSWORD:?is not set}
      # The default, 100, is every connection that PostgreSQL allows.
      KC_DB_POOL_MAX_SIZE: '20'
      KC_HOSTNAME: https://${DOMAIN}
      KC_HTTP_ENABLED: 'true'
      KC_PROXY_HEADERS: xforwarded
      KC_BOOTSTRAP_ADMIN_USERNAME: admin
      KC_BOOTSTRAP_ADMIN_PASSWORD: ${KEYCLOAK_ADMIN_PASSWORD:?is not set}
      # The realm file reads these two.
      DOMAIN: ${DOMAIN}
      OIDC_CLIENT_SECRET: ${OIDC_CLIENT_SECRET}
    volumes:
      - ./curbloop-realm.json:/opt/keycloak/data/import/curbloop-realm.json:ro
    depends_on: *after_postgres

  postgres:
    image: &postgres_image postgres:17
    restart: unless-stopped
    logging: *logging
    shm_size: 256mb
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?is not set}
      DATABASE_PASSWORD: ${DATABASE_PASSWORD}
      KEYCLOAK_DATABASE_PASSWORD: ${KEYCLOAK_DATABASE_PASSWORD}
    volumes:
      - ./create-databases.sql:/docker-entrypoint-initdb.d/create-databases.sql:ro
      - postgres_data:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1
      interval: 5s
      retries: 20

  backup:
    image: *postgres_image
    profiles: [tools]
    entrypoint: bash
    working_dir: /deploy
    environment:
      DATABASE_URL: *database_url
      KEYCLOAK_DATABASE_URL: postgres://keycloak:${KEYCLOAK_DATABASE_PASSWORD}@postgres/keycloak
      DATA_DIRECTORY: /data
    volumes:
      - .:/deploy
      - app_data:/data
    depends_on: *after_postgres

volumes:
  app_data:
  caddy_data:
  postgres_data:
